from collections.abc import Callable
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request

from firnline.dependencies import AppContext, AppSettings, DatabaseSession, run_transaction
from firnline.rate_limits.limiter import RateLimiter

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


async def get_client_ip(request: Request) -> str:
    """Returns the IPv4 address or the IPv6 prefix: a subscriber can use any address in it."""
    host = request.client.host if request.client else ""
    if ":" not in host:
        return host
    address = IPv6Address(host)
    prefix = IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or prefix)


async def get_rate_limiter(db_session: DatabaseSession, settings: AppSettings) -> RateLimiter:
    return RateLimiter(db_session, settings)


ClientIp = Annotated[str, Depends(get_client_ip)]
# Counts in the request's transaction, so only requests that succeed are counted.
RequestRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]


async def commit_attempts(
    context: AppContext, count_attempts: Callable[[RateLimiter], None]
) -> None:
    """Runs `count_attempts` in its own transaction, so that failed requests are counted too.

    Call it from an entry of the route's `dependencies`. Those run before `DatabaseSession` takes a
    connection; requests that hold one while waiting for a second would deadlock a full pool.
    """
    await run_transaction(
        context, lambda db_session: count_attempts(RateLimiter(db_session, context.settings))
    )
