"""A stand-in for the image and moderation service that speaks the real protocol over HTTP."""
