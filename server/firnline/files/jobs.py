from firnline.jobs.job import Job, JobContext


class DeleteDirectoryJob(Job):
    name = "delete_directory"

    directory_key: str

    def run(self, context: JobContext) -> None:
        context.services.file_store.delete_directory(self.directory_key)


JOB_TYPES: list[type[Job]] = [DeleteDirectoryJob]
