"""A small HTTP client whose own cost is negligible beside the server's."""

import json
from dataclasses import dataclass
from http.client import HTTPConnection
from typing import Any
from urllib.parse import quote

import httpx

from harness.processes import API_PORT, HOST

API_PREFIX = "/api/v1"
TIMEOUT_SECONDS = 120


class ApiError(Exception):
    def __init__(self, request: "Request", status: int, body: bytes) -> None:
        super().__init__(f"{request.method} {request.path} answered {status}: {body[:500].decode(errors='replace')}")
        self.status = status


@dataclass(frozen=True)
class Request:
    method: str
    path: str
    body: Any = None

    @property
    def url(self) -> str:
        return API_PREFIX + quote(self.path, safe="/?&=,%")


@dataclass(frozen=True)
class Client:
    token: str
    company_id: str
    port: int = API_PORT

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}", "X-Company-Id": self.company_id}

    def open_request(self, request: Request) -> HTTPConnection:
        connection = HTTPConnection(HOST, self.port, timeout=TIMEOUT_SECONDS)
        body = None if request.body is None else json.dumps(request.body).encode()
        connection.request(request.method, request.url, body, self.headers | {"Content-Type": "application/json"})
        return connection

    def send_request(self, request: Request) -> Any:
        """Return the parsed JSON or the bytes of a 2xx reply."""
        connection = self.open_request(request)
        try:
            response = connection.getresponse()
            body = response.read()
        finally:
            connection.close()
        if response.status >= 300:
            raise ApiError(request, response.status, body)
        return json.loads(body) if response.getheader("Content-Type") == "application/json" else body

    def get(self, path: str) -> Any:
        return self.send_request(Request("GET", path))

    def upload_file(self, path: str, *, fields: dict[str, str], file_name: str, content: bytes) -> Any:
        url, files = f"http://{HOST}:{self.port}{API_PREFIX}{path}", {"file": (file_name, content)}
        response = httpx.post(url, data=fields, files=files, headers=self.headers, timeout=TIMEOUT_SECONDS)
        return response.raise_for_status().json()

    def post(self, path: str, body: Any = None) -> Any:
        return self.send_request(Request("POST", path, body or {}))
