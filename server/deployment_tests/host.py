"""Runs programs as an unprivileged user, in a directory outside the checkout."""

import os
import pwd
import shutil
import subprocess
from contextlib import ExitStack
from pathlib import Path

STOP_TIMEOUT_SECONDS = 180

# PostgreSQL refuses to run as root, and the image does not either.
USER = pwd.getpwuid(os.getuid()) if os.getuid() else pwd.getpwnam("nobody")


def stop_process(process, signal_number):
    process.send_signal(signal_number)
    process.wait(STOP_TIMEOUT_SECONDS)


class Host(ExitStack):
    """Its programs see only `environment`. Leaving the `with` block stops them."""

    def __init__(self, directory: Path, program_directories: list[Path]):
        super().__init__()
        directory.mkdir()
        shutil.chown(directory, USER.pw_uid, USER.pw_gid)
        self.directory = directory
        self.environment = {
            "PATH": os.pathsep.join([*map(str, program_directories), os.environ["PATH"]]),
            "HOME": str(directory),
            "LANG": "C.UTF-8",
        }

    def get_process_options(self, variables):
        return {
            "cwd": self.directory,
            "env": self.environment | variables,
            "user": USER.pw_uid,
            "group": USER.pw_gid,
        }

    def run(self, *command, **variables):
        """Return the standard output of `command`, which must succeed."""
        options = self.get_process_options(variables)
        return subprocess.check_output(command, text=True, **options).strip()

    def start(self, name, command, stop_signal):
        with self.get_log_path(name).open("a") as log:
            options = self.get_process_options({})
            process = subprocess.Popen(command, stdout=log, stderr=log, **options)
        self.callback(stop_process, process, stop_signal)
        return process

    def get_log_path(self, name):
        return self.directory / f"{name}.log"
