import type { PropsWithChildren, ReactNode } from "react";
import { usePageState } from "@/server/admin/page-context";

interface FormProps {
  action: string;
  /** Lets a button outside the form submit it. */
  id?: string;
  multipart?: boolean;
}

/** A POST form with the CSRF token. A multipart form has it in the URL, so that it is checked before the upload. */
export function Form({ action, id, multipart = false, children }: PropsWithChildren<FormProps>): ReactNode {
  const { csrfToken } = usePageState();
  if (multipart) {
    const actionWithToken = `${action}${action.includes("?") ? "&" : "?"}_csrf=${csrfToken}`;
    return (
      <form id={id} className="stack" method="post" action={actionWithToken} encType="multipart/form-data">
        {children}
      </form>
    );
  }
  return (
    <form id={id} className="stack" method="post" action={action}>
      <input type="hidden" name="_csrf" value={csrfToken} />
      {children}
    </form>
  );
}
