/** Locates a button in a page or locator. A string `name` must match in full. */
export const getButton = (parent, name) => parent.getByRole('button', { name, exact: true })
