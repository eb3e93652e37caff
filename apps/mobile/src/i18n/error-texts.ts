import { defineErrorTexts } from './i18n';

defineErrorTexts({
  en: {
    unexpected: 'Something went wrong. What you had saved is safe. Try again.',
    offline: 'There is no connection. What you had saved is safe. Connect and try again.',
    server_error: 'The server is not answering. What you had saved is safe. Try again in a moment.',
    rate_limited: 'Too many attempts. Wait a few minutes and try again.',
    storage_failed:
      'This change was not saved on the device. Your earlier data is safe. Free up some space and try again.',
    storage_unavailable:
      'Libreta cannot store your data in this browser. If this is a private window, open Libreta in a normal one. Otherwise allow cookies and site data for this site, or use an up-to-date browser.',
    app_outdated: 'Your data was saved by a newer version of Libreta and is safe. Update the app to open it.',
    not_found: 'This no longer exists. It may have been deleted on another device.',
    body_too_large: 'It is larger than the server accepts.',
    invalid_value: 'Check this value.',
    amount_not_positive: 'Enter an amount above zero.',
    amount_too_large: 'The amount must be under 1,000 million.',
    amount_invalid: 'That is not an amount. Use digits and up to two decimals.',
    text_required: 'Fill in this field.',
    text_too_long: 'Use at most {{limit}} characters.',
    text_invalid: 'The text has a character that cannot be saved. Type it again.',
    number_too_small: 'The minimum is {{limit}}.',
    number_too_large: 'The maximum is {{limit}}.',
    date_invalid: 'Choose a date from 1970 to 2100.',
    time_invalid: 'Choose a valid time.',
  },
  es: {
    unexpected: 'Algo salió mal. Lo que ya guardaste está a salvo. Probá de nuevo.',
    offline: 'No hay conexión. Lo que ya guardaste está a salvo. Conectate y probá de nuevo.',
    server_error: 'El servidor no responde. Lo que ya guardaste está a salvo. Probá de nuevo en un rato.',
    rate_limited: 'Demasiados intentos. Esperá unos minutos y probá de nuevo.',
    storage_failed:
      'Este cambio no se guardó en el dispositivo. Tus datos anteriores están a salvo. Liberá espacio y probá de nuevo.',
    storage_unavailable:
      'Libreta no puede guardar tus datos en este navegador. Si estás en una ventana privada, abrí Libreta en una normal. Si no, permití las cookies y los datos de este sitio, o usá un navegador actualizado.',
    app_outdated:
      'Tus datos se guardaron con una versión más nueva de Libreta y están a salvo. Actualizá la app para abrirlos.',
    not_found: 'Esto ya no existe. Puede que se haya eliminado en otro dispositivo.',
    body_too_large: 'Es más grande de lo que acepta el servidor.',
    invalid_value: 'Revisá este dato.',
    amount_not_positive: 'Ingresá un monto mayor que cero.',
    amount_too_large: 'El monto tiene que ser menor que 1.000 millones.',
    amount_invalid: 'Eso no es un monto. Usá números y hasta dos decimales.',
    text_required: 'Completá este campo.',
    text_too_long: 'Usá {{limit}} caracteres como máximo.',
    text_invalid: 'El texto tiene un carácter que no se puede guardar. Escribilo de nuevo.',
    number_too_small: 'El mínimo es {{limit}}.',
    number_too_large: 'El máximo es {{limit}}.',
    date_invalid: 'Elegí una fecha entre 1970 y 2100.',
    time_invalid: 'Elegí una hora válida.',
  },
});
