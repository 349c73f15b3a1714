from firnline.jobs.job import Job

JOB_TYPES: list[type[Job]] = []
