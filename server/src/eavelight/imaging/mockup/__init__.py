"""The stages of the mockup renderer; render.py runs them in order."""
