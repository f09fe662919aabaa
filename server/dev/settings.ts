export const DEV_UPLOAD_KEY = 'megohm-dev-upload-key';
export const DEV_PORT = 8787;
export const DEV_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/megohm_dev';
