import json
from io import BytesIO

import pytest
import requests
from requests.adapters import HTTPAdapter


@pytest.fixture
def http_responses(monkeypatch):
    """Maps a URL to `(status_code, body)`. Any other URL fails without opening a socket."""
    responses = {}

    def send_request(_adapter, request, **_options):
        if request.url not in responses:
            raise requests.ConnectionError(f"No response for url={request.url}")
        response = requests.Response()
        response.status_code, body = responses[request.url]
        response.raw = BytesIO(json.dumps(body).encode())
        return response

    monkeypatch.setattr(HTTPAdapter, "send", send_request)
    return responses
