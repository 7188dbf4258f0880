/* global document, window */
// Conveniences for the back office's forms. Every page also works without this script.

let hasUnsavedInput = document.querySelector('[aria-invalid="true"]') !== null;

for (const form of document.querySelectorAll('main form[method="post"]')) {
  form.addEventListener("input", () => {
    hasUnsavedInput = true;
  });
  form.addEventListener("submit", () => {
    hasUnsavedInput = false;
  });
}

window.addEventListener("beforeunload", (event) => {
  if (hasUnsavedInput) {
    event.preventDefault();
  }
});

// The second click of a double click would submit the form again.
document.addEventListener("click", (event) => {
  if (event.detail > 1 && event.target.closest("button")?.type === "submit") {
    event.preventDefault();
  }
});

for (const key of document.querySelectorAll(".letter-keys button")) {
  const control = key.closest(".field").querySelector("input, textarea");
  // Keeps the focus and the cursor in the field.
  key.addEventListener("mousedown", (event) => event.preventDefault());
  key.addEventListener("click", () => {
    control.setRangeText(key.textContent, control.selectionStart, control.selectionEnd, "end");
    hasUnsavedInput = true;
  });
}
