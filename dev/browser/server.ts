/** The dev API, unless `localStorage.api` names another. An empty value is a build with no server. */
export const apiUrl = (localStorage.getItem("api") ?? "http://127.0.0.1:8787") || null;
