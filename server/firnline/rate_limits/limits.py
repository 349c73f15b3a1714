from dataclasses import dataclass
from datetime import timedelta


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


# The limits per IP address are high because a resort's Wi-Fi or a carrier's NAT shares one.
SIGN_IN_PER_IP = RateLimit("sign_in_per_ip", 300, timedelta(minutes=15))
# Lower than SIGN_IN_PER_EMAIL, so that one client cannot lock the owner out of an account.
SIGN_IN_PER_EMAIL_AND_IP = RateLimit("sign_in_per_email_and_ip", 10, timedelta(minutes=15))
SIGN_IN_PER_EMAIL = RateLimit("sign_in_per_email", 100, timedelta(hours=1))
ACCOUNT_MAIL_PER_IP = RateLimit("account_mail_per_ip", 200, timedelta(hours=1))
ACCOUNT_MAIL_PER_EMAIL = RateLimit("account_mail_per_email", 5, timedelta(hours=1))
INVITATION_PER_USER = RateLimit("invitation_per_user", 50, timedelta(days=1))
INVITATION_PER_USER_AND_EMAIL = RateLimit("invitation_per_user_and_email", 3, timedelta(days=1))
CODE_LOOKUP_PER_IP = RateLimit("code_lookup_per_ip", 300, timedelta(minutes=15))
CODE_LOOKUP_PER_USER = RateLimit("code_lookup_per_user", 20, timedelta(minutes=15))
