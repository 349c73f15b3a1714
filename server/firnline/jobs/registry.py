from firnline.auth.jobs import JOB_TYPES as AUTH_JOB_TYPES
from firnline.billing.jobs import JOB_TYPES as BILLING_JOB_TYPES
from firnline.files.jobs import JOB_TYPES as FILE_JOB_TYPES
from firnline.friends.jobs import JOB_TYPES as FRIEND_JOB_TYPES
from firnline.mail.jobs import JOB_TYPES as MAIL_JOB_TYPES

JOB_TYPES_BY_NAME = {
    job_type.name: job_type
    for job_type in (
        *AUTH_JOB_TYPES,
        *BILLING_JOB_TYPES,
        *FILE_JOB_TYPES,
        *FRIEND_JOB_TYPES,
        *MAIL_JOB_TYPES,
    )
}
