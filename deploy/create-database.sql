-- Run once by a superuser, with psql 15 or later. The first migration needs CREATEROLE.
\getenv password DATABASE_PASSWORD
CREATE ROLE eavelight LOGIN CREATEROLE PASSWORD :'password';
CREATE DATABASE eavelight OWNER eavelight;
