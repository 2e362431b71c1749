import time

from channels.layers import InMemoryChannelLayer

CLEANUP_INTERVAL_SECONDS = 60


class PeriodicCleanupChannelLayer(InMemoryChannelLayer):
    """Scans for expired messages once per interval.

    The base class scans every channel for each message, so a broadcast would block the event loop
    for a time that is quadratic in the number of sockets.
    """

    next_cleanup_time = 0.0

    def _clean_expired(self) -> None:
        if time.monotonic() >= self.next_cleanup_time:
            self.next_cleanup_time = time.monotonic() + CLEANUP_INTERVAL_SECONDS
            super()._clean_expired()
