import sharp from 'sharp'

export function createImage(width = 40, height = 20, background = 'teal') {
  return sharp({ create: { width, height, channels: 4, background } })
}

export function postPhoto(user, content) {
  return user.post('/media').attach('file', content, 'photo.jpg')
}

/** Resolves to the key of a new or repeated upload. */
export async function uploadPhoto(user, image = createImage().jpeg()) {
  const { body } = await postPhoto(user, await image.toBuffer()).expect(200)
  return body.key
}
