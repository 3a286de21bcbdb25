import { resolve } from "node:path";
import express from "express";

const EXPORT_DIRECTORY = resolve(__dirname, "../../dev/dist");

express()
	.use(express.static(EXPORT_DIRECTORY))
	.use((_request, response) => response.sendFile("index.html", { root: EXPORT_DIRECTORY }))
	.listen(Number(process.argv[2]), "127.0.0.1");
