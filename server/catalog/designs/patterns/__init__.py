"""One function per design, grouped by subject."""
