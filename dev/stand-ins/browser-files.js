function downloadFile ({ name, content, mimeType }) {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }))
  link.download = name
  link.click()
}

function openFileChooser () {
  return new Promise((resolve) => {
    const input = document.createElement('input')
    input.type = 'file'
    input.onchange = () => resolve(input.files[0])
    input.oncancel = () => resolve(null)
    input.click()
  })
}

/** A file service that downloads instead of sharing, and picks with the browser's file chooser. */
export const browserFileService = {
  async shareFiles ({ files, mimeType }) {
    for (const file of files) downloadFile({ ...file, mimeType })
    return 'shared'
  },
  async pickFile () {
    const file = await openFileChooser()
    if (file === null) return null
    const readBytes = async () => new Uint8Array(await file.arrayBuffer())
    return { name: file.name, size: file.size, readBytes }
  }
}
