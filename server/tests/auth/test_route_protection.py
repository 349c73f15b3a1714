import re
from uuid import uuid4

PUBLIC_OPERATIONS = {
    ("get", "/health"),
    ("post", "/auth/session"),
    # The map renderer requests these without an Authorization header.
    ("get", "/map/glyphs/{font_stack}/{glyph_range}.pbf"),
    ("get", "/map/logo"),
}


def test_every_operation_requires_a_token_unless_it_is_public(client):
    status_codes = {
        (method, path): client.request(method, re.sub(r"{\w+}", str(uuid4()), path)).status_code
        for path, operations in client.app.openapi()["paths"].items()
        for method in operations
        if (method, path) not in PUBLIC_OPERATIONS
    }

    assert ("delete", "/me") in status_codes
    assert status_codes == dict.fromkeys(status_codes, 401)
