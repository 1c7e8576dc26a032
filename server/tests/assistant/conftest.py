from datetime import datetime
from zoneinfo import ZoneInfo

import pytest
import time_machine

from tests.support.schedule import TIME_ZONE


@pytest.fixture
def set_company_time():
    """Move the clock to a wall-clock time of the company. The server's own zone stays as it is."""
    with time_machine.travel(datetime.now().astimezone().timestamp()) as traveller:

        def move_clock(wall_clock):
            instant = datetime.fromisoformat(wall_clock).replace(tzinfo=ZoneInfo(TIME_ZONE))
            traveller.move_to(instant.timestamp())

        yield move_clock
