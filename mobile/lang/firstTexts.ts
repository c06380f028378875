export { catalogue as firstTexts } from './catalogue'
