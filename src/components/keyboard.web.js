// A browser moves the page for its keyboard itself.
export { Fragment as KeyboardProvider } from 'react'
export { ScrollView as KeyboardAwareScrollView, View as KeyboardAvoidingView } from 'react-native'
