from fastapi import Depends, Request, Response

from firnline.auth.authorization import issue_authorization_code, validate_authorization_request
from firnline.auth.dependencies import OAuthServer
from firnline.auth.pages.forms import EmailField, PasswordField
from firnline.auth.passwords import authenticate_user
from firnline.dependencies import CurrentAppContext, DatabaseSession
from firnline.mail.addresses import normalize_email
from firnline.pages.csrf import verify_csrf_token
from firnline.pages.renderer import Renderer
from firnline.pages.routing import create_page_router
from firnline.rate_limits.dependencies import ClientIp, RequestRateLimiter, commit_attempts
from firnline.rate_limits.limiter import RateLimiter
from firnline.rate_limits.limits import SIGN_IN_PER_EMAIL, SIGN_IN_PER_EMAIL_AND_IP, SIGN_IN_PER_IP

router = create_page_router("/auth")


async def limit_sign_in_attempts(
    context: CurrentAppContext, client_ip: ClientIp, email: EmailField = ""
) -> None:
    email = normalize_email(email)

    def count_attempts(limiter: RateLimiter) -> None:
        limiter.count_attempt(SIGN_IN_PER_IP, client_ip)
        limiter.count_attempt(SIGN_IN_PER_EMAIL_AND_IP, email, client_ip)
        limiter.count_attempt(SIGN_IN_PER_EMAIL, email)

    await commit_attempts(context, count_attempts)


@router.get("/authorize")
def show_sign_in_form(
    request: Request, server: OAuthServer, renderer: Renderer, login_hint: str = ""
) -> Response:
    validate_authorization_request(server, request.query_params)
    return renderer.render_page("sign_in.html", email=login_hint, has_error=False)


@router.post(
    "/authorize", dependencies=[Depends(verify_csrf_token), Depends(limit_sign_in_attempts)]
)
def submit_sign_in_form(
    request: Request,
    server: OAuthServer,
    renderer: Renderer,
    db_session: DatabaseSession,
    limiter: RequestRateLimiter,
    client_ip: ClientIp,
    email: EmailField = "",
    password: PasswordField = "",
) -> Response:
    grant = validate_authorization_request(server, request.query_params)
    user = authenticate_user(db_session, normalize_email(email), password)
    if user is None:
        return renderer.render_page("sign_in.html", 400, email=email, has_error=True)
    limiter.reset_attempts(SIGN_IN_PER_EMAIL_AND_IP, user.email, client_ip)
    return issue_authorization_code(server, grant, user)
