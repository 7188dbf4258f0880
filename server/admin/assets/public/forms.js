/* global document, window */
// Conveniences for the back office's forms. Every page also works without this script.

// A form that was sent back with an error holds input that is not saved yet.
const unsavedForms = new Set(document.querySelectorAll('form:has([role="alert"], [aria-invalid="true"])'));

for (const form of document.querySelectorAll('form[method="post"]')) {
  form.addEventListener("input", () => unsavedForms.add(form));
  form.addEventListener("submit", () => unsavedForms.delete(form));
}

window.addEventListener("beforeunload", (event) => {
  if (unsavedForms.size > 0) {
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
    unsavedForms.add(control.form);
  });
}
