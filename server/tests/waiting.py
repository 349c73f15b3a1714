import time

WAIT_TIMEOUT_SEC = 180


def wait_until(predicate, poll_interval_sec=0.02):
    deadline = time.monotonic() + WAIT_TIMEOUT_SEC
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was not met within {WAIT_TIMEOUT_SEC=}")
        time.sleep(poll_interval_sec)
