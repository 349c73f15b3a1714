from collections import Counter
from dataclasses import dataclass, field


@dataclass
class ImportSummary:
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    unlisted_count: int = 0
    has_points_of_interest_file: bool = False
    # Keyed by record type and reason.
    skipped_counts: Counter[tuple[str, str]] = field(default_factory=Counter)

    def record_skip(self, record_type: str, reason: str) -> None:
        self.skipped_counts[record_type, reason] += 1
