export const screenLayout = ({ children }) => children
