"""The keyword rules with which the fake assistant reads a question."""
