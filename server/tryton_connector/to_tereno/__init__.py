"""Sends Tereno whatever differs from the state of Tryton."""
