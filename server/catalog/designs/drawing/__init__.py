"""Converts vector shapes and pixel rows to stitches on a grid."""
