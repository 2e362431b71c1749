"""Fixtures that run real server processes on the test database."""

import os
import socket
import subprocess
import sys
from urllib.parse import urlsplit

import pytest
import requests
from django.conf import settings
from django.db import connection

PROCESS_TIMEOUT_SECONDS = 180


def build_database_url(database_name):
    url = urlsplit(settings.DATABASE_URL)
    return f"{url.scheme}://{url.netloc}/{database_name}?{url.query}".rstrip("?")


def build_environment(**variables):
    return {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "dev.settings",
        "DATABASE_URL": build_database_url(connection.settings_dict["NAME"]),
        "PYTHONUNBUFFERED": "1",
        **variables,
    }


def run_management_command(*arguments, **variables):
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=settings.BASE_DIR,
        env=build_environment(**variables),
        capture_output=True,
        text=True,
        timeout=PROCESS_TIMEOUT_SECONDS,
    )


@pytest.fixture
def process_log_path(tmp_path):
    return tmp_path / "processes.log"


@pytest.fixture
def start_module(transactional_db, process_log_path):
    processes = []

    def start_process(command, pass_fds=(), **variables):
        with process_log_path.open("a") as log_file:
            process = subprocess.Popen(
                [sys.executable, "-m", *command.split()],
                cwd=settings.BASE_DIR,
                env=build_environment(**variables),
                pass_fds=pass_fds,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )
        processes.append(process)

    yield start_process
    for process in processes:
        process.kill()
        process.wait()


@pytest.fixture
def start_daphne(start_module):
    def start_server():
        """Return the `host:port` of a new daphne process, once it answers."""
        with socket.create_server(("127.0.0.1", 0)) as listener:
            descriptor = listener.fileno()
            start_module(f"daphne --fd {descriptor} config.asgi:application", [descriptor])
            address = f"127.0.0.1:{listener.getsockname()[1]}"
        requests.get(f"http://{address}/health", timeout=PROCESS_TIMEOUT_SECONDS).raise_for_status()
        return address

    return start_server
