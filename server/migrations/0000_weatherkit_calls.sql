CREATE TABLE "weatherkit_calls" (
	"day" date PRIMARY KEY NOT NULL,
	"calls" integer NOT NULL
);
