export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' }

/** The result has the requested edge as both dimensions, and a URI that ends in its format. */
function manipulate(uri) {
  let edge
  const saveAsync = async ({ format }) => ({ uri: `${uri}.${format}`, width: edge, height: edge })
  const context = {
    resize({ width, height }) {
      edge = width ?? height
      return context
    },
    renderAsync: async () => ({ saveAsync, release() {} }),
    release() {},
  }
  return context
}

export const ImageManipulator = { manipulate: jest.fn(manipulate) }
