"""Connects Tereno to Tryton, using only the /integration API. See docs/tryton.md."""
