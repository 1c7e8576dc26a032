"""Roofline suggestions and edge snapping."""
