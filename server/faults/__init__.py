"""Commands that run the production server on loopback and break it. See docs/reliability.md."""
