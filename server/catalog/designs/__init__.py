"""The original patterns of the free catalog and their build pipeline. Independent of Django."""
