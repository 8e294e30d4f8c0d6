// The server enforces these limits; the app checks them before it sends any bytes.
export const BYTES_PER_MEGABYTE = 1024 * 1024
export const MAX_PHOTO_MEGABYTES = 10
export const MAX_VIDEO_MEGABYTES = 100
export const MAX_VIDEO_SECONDS = 60
