"""A loopback server that answers in place of Apple's and Google's hosts."""

import json
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


class MockStoreHandler(BaseHTTPRequestHandler):
    def send_reply(self):
        self.rfile.read(int(self.headers.get("Content-Length", 0)))
        url = f"https:/{self.path}"
        self.server.authorizations_by_url[url] = self.headers["Authorization"]
        if self.server.drops_connections:
            return
        status_code, body = self.server.replies_by_url.get(url, (404, {}))
        self.send_response(status_code)
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    do_GET = do_POST = send_reply  # noqa: N815

    def log_message(self, *_arguments):
        pass


class MockStore(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), MockStoreHandler)
        self.replies_by_url = {}
        self.authorizations_by_url = {}
        self.drops_connections = False

    def set_reply(self, url, body, status_code=200):
        self.replies_by_url[url] = (status_code, body)

    def get_loopback_url(self, url):
        return f"http://127.0.0.1:{self.server_port}/{url.removeprefix('https://')}"
