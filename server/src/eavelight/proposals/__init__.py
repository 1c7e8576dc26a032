"""A proposal is an estimate as its client meets it: sent, viewed, then approved or declined."""
