<!doctype html>
<meta charset="utf-8" />
<title>Read vouchers</title>
<input type="file" aria-label="Voucher" />
<script type="module" src="./page.ts"></script>
