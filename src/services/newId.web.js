// Browsers withhold crypto.randomUUID from a page served over plain HTTP, as a preview on the local network is.
export { v4 as newId } from 'uuid'
