"""Keeps single-use tokens, invitation codes, addresses and positions out of the access log."""

import logging
import re

QUERY_STRING = re.compile(r"\?.*")
INVITATION_CODE = re.compile(r"^(/invite/|/invitations/).+?(/accept)?$")


def redact_request_target(record: logging.LogRecord) -> bool:
    match record.args:
        case (client_address, method, str(target), http_version, status_code):
            path = INVITATION_CODE.sub(r"\1{code}\2", QUERY_STRING.sub("", target))
            record.args = (client_address, method, path, http_version, status_code)
    return True


def install_access_log_filter() -> None:
    logging.getLogger("uvicorn.access").addFilter(redact_request_target)
