"""Why an uploaded image is refused."""


class InvalidImageError(Exception):
    """The upload is not a complete photo in one of images.ACCEPTED_FORMATS."""


class ImageTooLargeError(Exception):
    """The image has more pixels than its format's images.MAX_MEGAPIXELS."""

    def __init__(self, max_megapixels: int) -> None:
        super().__init__(f"The image has more than {max_megapixels} megapixels")
        self.max_megapixels = max_megapixels
