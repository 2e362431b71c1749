import json

import requests
from websockets.sync.client import connect

from accounts.tokens import issue_token
from common.tests.processes import PROCESS_TIMEOUT_SECONDS
from progress.tests.builders import RECORD_ID, build_attempt


def test_write_on_one_daphne_process_reaches_a_socket_on_another(start_daphne, user):
    socket_address, write_address = start_daphne(), start_daphne()
    headers = {"Authorization": f"Bearer {issue_token(user)}"}
    with connect(f"ws://{socket_address}/ws", proxy=None) as socket:
        socket.send(json.dumps({"token": issue_token(user)}))
        assert json.loads(socket.recv(PROCESS_TIMEOUT_SECONDS)) == {"topic": "ready"}

        url = f"http://{write_address}/attempts/{RECORD_ID}"
        requests.put(url, json=build_attempt(), headers=headers)

        assert json.loads(socket.recv(PROCESS_TIMEOUT_SECONDS)) == {"topic": "records"}
