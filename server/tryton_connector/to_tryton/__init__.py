"""Carries out in Tryton what users did in Tereno."""
