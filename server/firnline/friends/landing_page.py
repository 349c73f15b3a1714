from fastapi import Response

from firnline.dependencies import DatabaseSession
from firnline.friends.invitations import find_invitation, get_current_state
from firnline.pages.renderer import Renderer
from firnline.pages.routing import create_page_router
from firnline.rate_limits.dependencies import ClientIp, RequestRateLimiter
from firnline.rate_limits.limits import CODE_LOOKUP_PER_IP

router = create_page_router("/invite")


@router.get("/{code}")
def show_invitation(
    code: str,
    renderer: Renderer,
    db_session: DatabaseSession,
    limiter: RequestRateLimiter,
    client_ip: ClientIp,
) -> Response:
    limiter.count_attempt(CODE_LOOKUP_PER_IP, client_ip)
    invitation = find_invitation(db_session, code)
    if invitation is None:
        return renderer.render_page("invitation_unavailable.html", 404, state="unknown")
    state = get_current_state(invitation)
    if state != "pending":
        return renderer.render_page("invitation_unavailable.html", 410, state=state)
    return renderer.render_page(
        "invitation.html", code=invitation.code, name=invitation.from_user.display_name
    )
