export { Screen as default } from '@/components/kit'
