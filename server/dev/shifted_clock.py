"""The development API on a free port, with its clock started at another instant.

python -m dev.shifted_clock 2026-11-03T05:30:00Z
"""

import sys
from datetime import datetime

import time_machine
import uvicorn

from dev.main import app

if __name__ == "__main__":
    with time_machine.travel(datetime.fromisoformat(sys.argv[1]).timestamp()):
        uvicorn.run(app, port=0)
