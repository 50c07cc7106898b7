import io

from PIL import Image


def encode_image(image, image_format, **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_png(width=1000, height=500, mode="RGB"):
    return encode_image(Image.new(mode, (width, height)), "PNG")
