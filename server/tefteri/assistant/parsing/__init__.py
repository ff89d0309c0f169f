"""Turns a question into a defined query and its arguments. Nothing in this package performs I/O."""
