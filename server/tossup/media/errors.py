from tossup.core.errors import ApiError
from tossup.media import limits


class MediaNotFoundError(ApiError):
    status = 422
    code = "media_not_found"
    default_message = "Each media id must be an unattached upload of the signed-in user"


class UnsupportedMediaError(ApiError):
    status = 422
    code = "unsupported_media"
    default_message = "file must be JPEG, PNG, WebP, HEIC, GIF, or H.264 or HEVC in MP4 or MOV"


class CorruptMediaError(ApiError):
    status = 422
    code = "corrupt_media"
    default_message = "file is truncated or corrupt"


class TooManyPixelsError(ApiError):
    status = 422
    code = "too_many_pixels"
    default_message = f"An image must have at most {limits.MAX_IMAGE_PIXELS // 10**6} megapixels"


class TooManyFramesError(ApiError):
    status = 422
    code = "too_many_frames"
    default_message = f"A GIF must have at most {limits.MAX_GIF_FRAMES} frames"


class VideoTooLongError(ApiError):
    status = 422
    code = "video_too_long"
    default_message = f"A video must last at most {limits.MAX_VIDEO_SECONDS} seconds"


class VideoResolutionTooHighError(ApiError):
    status = 422
    code = "video_resolution_too_high"
    default_message = (
        "A video must have at most 4K resolution "
        f"({limits.MAX_VIDEO_LONG_SIDE}x{limits.MAX_VIDEO_SHORT_SIDE})"
    )
