import logging

# These log every request and every job run at the INFO level.
VERBOSE_LOGGER_NAMES = ("alembic", "apscheduler", "httpx")


def configure_logging() -> None:
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    for name in VERBOSE_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)
