/* global document, FormData, location, XMLHttpRequest */
// Shows the progress of a lexicon upload, and refuses an oversized file before sending it.

const form = document.querySelector("#upload-form");
const progress = form.querySelector("progress");
const fileInput = form.querySelector('[type="file"]');
const maxBytesByExtension = JSON.parse(fileInput.dataset.maxBytes);

form.addEventListener("submit", (event) => {
  event.preventDefault();
  const [file] = fileInput.files;
  if (file.size > maxBytesByExtension[file.name.slice(file.name.lastIndexOf(".")).toLowerCase()]) {
    location.assign("?error=file_too_large");
    return;
  }

  // `fetch` reports no upload progress.
  const request = new XMLHttpRequest();
  request.upload.addEventListener("progress", ({ loaded, total }) => {
    progress.value = loaded / total;
  });
  request.addEventListener("loadend", () => {
    setUploading(false);
    location.assign(request.status === 200 ? request.responseURL : "?error=connection_lost");
  });
  request.open("POST", form.action);
  request.send(new FormData(form));
  setUploading(true);
});

function setUploading(isUploading) {
  progress.hidden = !isUploading;
  form.querySelector("button").disabled = isUploading;
}
