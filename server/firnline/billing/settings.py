from pydantic import BaseModel, FilePath


class BillingSettings(BaseModel):
    """Each store needs all of its settings, or none. Without any, its purchases are refused."""

    apple_bundle_id: str | None = None
    apple_app_id: int | None = None
    apple_issuer_id: str | None = None
    apple_key_id: str | None = None
    # In-App Purchase key (.p8).
    apple_private_key_path: FilePath | None = None
    # Apple Root CA - G3, in DER encoding.
    apple_root_certificate_path: FilePath | None = None

    google_package_name: str | None = None
    google_service_account_path: FilePath | None = None
